export { PreCallScreen as default } from '@/components/preCall/PreCallScreen'
