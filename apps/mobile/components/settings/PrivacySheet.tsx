import Bug from 'lucide-react-native/icons/bug'
import FileText from 'lucide-react-native/icons/file-text'
import MicOff from 'lucide-react-native/icons/mic-off'
import Trash2 from 'lucide-react-native/icons/trash-2'

import { FeatureRow } from '@/components/app/FeatureRow'
import { Sheet } from '@/components/ui'

const PRIVACY_POINTS = [
  {
    icon: MicOff,
    title: 'No recordings',
    detail: 'Your voice is streamed to our server, turned into text and thrown away.',
  },
  {
    icon: FileText,
    title: 'Only the words are kept',
    detail: 'Transcripts and coaching stay on this phone and in your account.',
  },
  {
    icon: Trash2,
    title: 'Deleted means deleted',
    detail: 'Deleting a call removes its transcript and coaching everywhere.',
  },
  {
    icon: Bug,
    title: 'Nothing personal in crash reports',
    detail: 'They say what broke, never what you said.',
  },
]

export function PrivacySheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet isOpen={isOpen} title="Your privacy" onClose={onClose}>
      {PRIVACY_POINTS.map((point) => (
        <FeatureRow key={point.title} tone="positive" {...point} />
      ))}
    </Sheet>
  )
}
