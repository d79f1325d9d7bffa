export { redirectSystemPath } from '@/lib/actions/redirect-system-path';
