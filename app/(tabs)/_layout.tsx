export { TabNavigator as default } from '@/components/app/tab-navigator';
