export { SeriesChecklistScreen as default } from '@/screens/series/SeriesChecklistScreen';
