export { CitiesScreen as default } from '@/components/cities/cities-screen';
