/** A worker's tests share a database, so earlier travellers would otherwise still be out. */
export async function hideEarlierAccounts(querySql: (sql: string) => Promise<unknown>) {
  await querySql('UPDATE users SET is_visible_to_pals = false WHERE is_visible_to_pals');
}
