export { NewJobScreen as default } from '@/components/lookup/NewJobScreen';
