export { NearestStationsScreen as default } from '@/components/actions/nearest-stations-screen';
