import { z } from 'zod/v3';

const API_URL_ERROR = 'EXPO_PUBLIC_API_URL must be an https URL';

const deviceSettingsSchema = z.object({
  apiUrl: z
    .string({ message: API_URL_ERROR })
    .url(API_URL_ERROR)
    .startsWith('https://', API_URL_ERROR)
    .transform((url) => url.replace(/\/+$/, '')),
  appleServicesId: z.string({ message: 'EXPO_PUBLIC_APPLE_SERVICES_ID must be set' }),
  googleWebClientId: z.string({ message: 'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID must be set' }),
  googleIosClientId: z.string({ message: 'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID must be set' }),
});

export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

/** Reads the settings that Expo inlines when it builds the bundle. Throws if one is invalid. */
export function readDeviceSettings(): DeviceSettings {
  return deviceSettingsSchema.parse({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    appleServicesId: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });
}
