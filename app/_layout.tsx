export { AppRoot as default } from '@/src/components/AppRoot';
