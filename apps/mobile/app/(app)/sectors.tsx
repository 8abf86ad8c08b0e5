export { SectorsScreen as default } from '@/components/sectors/SectorsScreen'
