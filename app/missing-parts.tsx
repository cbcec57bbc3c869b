export { MissingPartsScreen as default } from '@/screens/missingParts/MissingPartsScreen';
