export async function handOverFile(name: string, bytes: ArrayBuffer): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes]));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

/** The browser's own cache does the keeping. */
export const handOverKept = async (
  _url: string,
  name: string,
  fetchBytes: () => Promise<ArrayBuffer>,
): Promise<void> => handOverFile(name, await fetchBytes());

/** A download belongs to its user, and the page keeps no copy. */
export function forgetHandedOver(): void {}
