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
    // Counting first and filling second avoids an array per token, which would double the memory.
    const numberByToken = new Map<string, number>();
    await forEachInSlices(documents, (document) => {
      for (const token of new Set(listTokens(document))) {
        numberByToken.set(token, (numberByToken.get(token) ?? 0) + 1);
      }
    });

    // Each token's count becomes the offset of its next posting.
    const unsortedTokens = [...numberByToken.keys()];
    const tokens = new Array<string>(unsortedTokens.length);
    const postingOffsets = new Uint32Array(unsortedTokens.length + 1);
    let postingCount = 0;
    await forEachInSlices(await sortIndexesByText(unsortedTokens), (unsortedIndex, tokenIndex) => {
      const token = unsortedTokens[unsortedIndex] ?? '';
      const tokenPostingCount = numberByToken.get(token) ?? 0;
      numberByToken.set(token, postingCount);
      postingCount += tokenPostingCount;
      tokens[tokenIndex] = token;
      postingOffsets[tokenIndex + 1] = postingCount;
    });

    const postings = new Uint32Array(postingCount);
    await forEachInSlices(documents, (document, documentIndex) => {
      for (const token of new Set(listTokens(document))) {
        const offset = numberByToken.get(token) ?? 0;
        postings[offset] = documentIndex;
        numberByToken.set(token, offset + 1);
      }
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
