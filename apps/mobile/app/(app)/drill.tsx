export { DrillScreen as default } from '@/components/drill/DrillScreen'
