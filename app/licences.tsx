export { LicencesScreen as default } from '@/src/components/settings/LicencesScreen';
