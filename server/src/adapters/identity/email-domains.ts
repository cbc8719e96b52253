const APPLE_RELAY_DOMAINS = ['privaterelay.appleid.com', 'private.icloud.com'];

const HOSTED_DOMAINS = {
  apple: [...APPLE_RELAY_DOMAINS, 'icloud.com', 'me.com', 'mac.com'],
  google: ['gmail.com', 'googlemail.com'],
};

function hasDomain(email: string, domains: string[]): boolean {
  return domains.some((domain) => email.endsWith(`@${domain}`));
}

export function isAppleRelayEmail(email: string): boolean {
  return hasDomain(email, APPLE_RELAY_DOMAINS);
}

export function isHostedByProvider(email: string, provider: keyof typeof HOSTED_DOMAINS): boolean {
  return hasDomain(email, HOSTED_DOMAINS[provider]);
}
