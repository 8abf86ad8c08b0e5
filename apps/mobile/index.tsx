import { registerRootComponent } from 'expo'

import { AppRoot } from '@/components/app/AppRoot'
import { parseApiUrl } from '@/lib/api/apiUrl'
import { createDeviceServices } from '@/lib/services/createDeviceServices'

const services = createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL))

registerRootComponent(() => <AppRoot services={services} />)
