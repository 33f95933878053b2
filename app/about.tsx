export { AboutScreen as default } from '@/src/components/AboutScreen';
