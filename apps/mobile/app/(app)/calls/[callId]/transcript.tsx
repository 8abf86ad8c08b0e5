export { TranscriptScreen as default } from '@/components/coaching/TranscriptScreen'
