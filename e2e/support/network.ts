/** Switches the dev entry point's simulated network: 'Wi-Fi', 'Cellular' or 'Offline'. It survives a reload. */
export async function setNetworkMode(page, label) {
  await page.getByRole('button', { name: 'Simulated network' }).click();
  await page.getByRole('radio', { name: label }).click();
}
