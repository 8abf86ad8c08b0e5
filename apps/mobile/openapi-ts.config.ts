import { defineConfig } from '@hey-api/openapi-ts'

export default defineConfig({
  input: '../backend/openapi.yaml',
  output: 'lib/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: '@hey-api/sdk', validator: { response: 'zod' } },
    { name: 'zod', dates: { offset: true }, requests: false },
    '@tanstack/react-query',
  ],
})
