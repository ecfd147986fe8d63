export { BackupScreen as default } from '@/components/archive/BackupScreen';
