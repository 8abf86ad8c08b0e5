import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'

import { AppRoot } from '@/components/app/AppRoot'

import { ChoiceDialog } from './ChoiceDialog'
import { createDevServices } from './createDevServices'

const services = createDevServices()

registerRootComponent(() => (
  <>
    <AppRoot services={services} />
    <ChoiceDialog />
  </>
))
