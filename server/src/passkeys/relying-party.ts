import type { Config } from '../config/config.js';

/** Returns the `origin` values that a WebAuthn response may carry: iOS, Android, then browsers. */
export function getPasskeyOrigins(config: Config): string[] {
  const androidOrigins = config.ANDROID_CERTIFICATE_FINGERPRINTS.map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${hash.toString('base64url')}`;
  });
  return [`https://${config.PASSKEY_DOMAIN}`, ...androidOrigins, ...config.CORS_ORIGINS];
}

export function buildAppleAssociation({ APPLE_TEAM_ID: teamId, STORE_APP_ID: appId }: Config) {
  return { webcredentials: { apps: teamId ? [`${teamId}.${appId}`] : [] } };
}

export function buildAndroidAssetLinks(config: Config) {
  const fingerprints = config.ANDROID_CERTIFICATE_FINGERPRINTS;
  const statement = {
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: config.STORE_APP_ID,
      sha256_cert_fingerprints: fingerprints,
    },
  };
  return fingerprints.length > 0 ? [statement] : [];
}
