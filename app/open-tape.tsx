export { OpenTapeScreen as default } from '@/src/components/library/OpenTapeScreen';
