import type { Config } from '../config/config.js';

/** The iOS bundle identifier and the Android application id. */
const APP_IDENTIFIER = 'app.tendril';

/** Returns the `origin` values that a WebAuthn response may carry: iOS, Android, then browsers. */
export function getPasskeyOrigins(config: Config): string[] {
  const androidOrigins = config.ANDROID_CERTIFICATE_FINGERPRINTS.map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${hash.toString('base64url')}`;
  });
  return [`https://${config.PASSKEY_DOMAIN}`, ...androidOrigins, ...config.CORS_ORIGINS];
}

export function buildAppleAssociation({ APPLE_TEAM_ID: teamId }: Config) {
  return { webcredentials: { apps: teamId ? [`${teamId}.${APP_IDENTIFIER}`] : [] } };
}

export function buildAndroidAssetLinks({ ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints }: Config) {
  const statement = {
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: APP_IDENTIFIER,
      sha256_cert_fingerprints: fingerprints,
    },
  };
  return fingerprints.length > 0 ? [statement] : [];
}
