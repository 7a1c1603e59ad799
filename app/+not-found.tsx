export { NotFoundScreen as default } from '@/src/components/root/NotFoundScreen';
