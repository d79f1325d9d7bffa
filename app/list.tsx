export { ListScreen as default } from '@/components/list/list-screen';
