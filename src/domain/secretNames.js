/** Names the keychain entry with the base64 `syncKey` of an encrypted matter. */
export function getSyncKeyName(workspaceId, matterId) {
  return `syncKey.${workspaceId}.${matterId}`;
}

/** Names the keychain entry, protected by fingerprint or face, with the key of a locked matter. */
export function getMatterKeyName(workspaceId, matterId) {
  return `matterKey.${workspaceId}.${matterId}`;
}

/** Names every keychain entry that is removed with a matter. */
export function getMatterSecretNames(workspaceId, matterId) {
  return [
    getSyncKeyName(workspaceId, matterId),
    getMatterKeyName(workspaceId, matterId),
  ];
}
