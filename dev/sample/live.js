export async function ensureJoinableSessions() {}
