export { MicrophoneScreen as default } from '@/components/microphone/MicrophoneScreen'
