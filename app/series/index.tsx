export { SeriesListScreen as default } from '@/screens/series/SeriesListScreen';
