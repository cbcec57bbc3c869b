import { forEachInSlices } from '../forEachInSlices';
import { sortIndexesByText } from './sorting';

const MAX_CODE_UNIT = '\uffff';

/**
 * Maps tokens to the indexes of the documents that hold them. All postings are in one array in
 * token order, so the postings of every token with a given prefix are one slice of it.
 */
export class InvertedIndex {
  private constructor(
    readonly tokens: readonly string[],
    private readonly postingOffsets: Uint32Array,
    private readonly postings: Uint32Array,
  ) {}

  static async build<Document>(
    documents: readonly Document[],
    listTokens: (document: Document) => string[],
  ): Promise<InvertedIndex> {
    const postingsByToken = new Map<string, number[]>();
    let postingCount = 0;
    await forEachInSlices(documents, (document, documentIndex) => {
      for (const token of listTokens(document)) {
        const tokenPostings = postingsByToken.get(token);
        if (!tokenPostings) {
          postingsByToken.set(token, [documentIndex]);
          postingCount += 1;
        } else if (tokenPostings.at(-1) !== documentIndex) {
          tokenPostings.push(documentIndex);
          postingCount += 1;
        }
      }
    });

    const unsortedTokens = [...postingsByToken.keys()];
    const tokens: string[] = [];
    const postingOffsets = new Uint32Array(unsortedTokens.length + 1);
    const postings = new Uint32Array(postingCount);
    let offset = 0;
    await forEachInSlices(await sortIndexesByText(unsortedTokens), (unsortedIndex, tokenIndex) => {
      const token = unsortedTokens[unsortedIndex] ?? '';
      const tokenPostings = postingsByToken.get(token) ?? [];
      tokens.push(token);
      postings.set(tokenPostings, offset);
      offset += tokenPostings.length;
      postingOffsets[tokenIndex + 1] = offset;
    });
    return new InvertedIndex(tokens, postingOffsets, postings);
  }

  findExact(token: string): Uint32Array {
    const tokenIndex = this.findLowerBound(token);
    const tokenCount = this.tokens[tokenIndex] === token ? 1 : 0;
    return this.slicePostings(tokenIndex, tokenIndex + tokenCount);
  }

  /** A document is listed once for each of its tokens that starts with `prefix`. */
  findByPrefix(prefix: string): Uint32Array {
    return this.slicePostings(
      this.findLowerBound(prefix),
      this.findLowerBound(prefix + MAX_CODE_UNIT),
    );
  }

  private slicePostings(startTokenIndex: number, endTokenIndex: number): Uint32Array {
    return this.postings.subarray(
      this.postingOffsets[startTokenIndex],
      this.postingOffsets[endTokenIndex],
    );
  }

  private findLowerBound(token: string): number {
    let low = 0;
    let high = this.tokens.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.tokens[middle] ?? '') < token) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}
