export const app = {
  offline: 'Offline',
  offlineWithChanges_one: 'Offline · {{count}} change waiting to be sent',
  offlineWithChanges_other: 'Offline · {{count}} changes waiting to be sent',
  signOut: 'Sign out',
  companyRemoved: '{{name}} is no longer among your companies',
  crash: {
    title: 'Something went wrong',
    message: 'Your invoices and changes are safe. Go back to the start and try again.',
    action: 'Back to the start',
  },
  push: {
    channelName: 'Invoices and wallet',
    promptTitle: 'Know when an invoice arrives',
    promptMessage:
      'Prijato notifies you of each new invoice, of approaching due dates and of a low wallet balance. You can change this in Settings.',
    promptConfirm: 'Continue',
    promptCancel: 'Not now',
    companySwitched: 'Switched to {{name}}',
    accessLost: 'You no longer have access to the company that this notification is about.',
  },
} as const;
