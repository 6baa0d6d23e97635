export async function seedAidAndDeadlines() {}
