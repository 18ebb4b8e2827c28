import { type Attachment, toSearchText } from '@cuemark/domain';

/** The extracted text of each product's attachments by product id, folded for search. */
export async function readDocumentTexts(
  attachments: readonly Pick<Attachment, 'id' | 'productId'>[],
  readPages: (attachmentId: string) => Promise<string[]>,
): Promise<Map<string, string>> {
  const textByProductId = new Map<string, string>();
  for (const { id, productId } of attachments) {
    if (productId === null) continue;
    const text = toSearchText((await readPages(id)).join(' '));
    textByProductId.set(productId, `${textByProductId.get(productId) ?? ''} ${text}`);
  }
  return textByProductId;
}
