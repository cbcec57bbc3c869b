export { PartCoverageScreen as default } from '@/screens/partCoverage/PartCoverageScreen';
