/** Names the keychain entry with the base64 `syncKey` of an encrypted matter. */
export function getSyncKeyName(workspaceId, matterId) {
  return `syncKey.${workspaceId}.${matterId}`;
}

/** Names every keychain entry that is removed with a matter. */
export function getMatterSecretNames(workspaceId, matterId) {
  return [getSyncKeyName(workspaceId, matterId)];
}
