export { CoachingScreen as default } from '@/components/coaching/CoachingScreen'
