import { Share } from 'react-native';

/** Offers a message for somebody to the system's share sheet. */
export async function shareMessage({ text }: { text: string; to: string }) {
  await Share.share({ message: text });
}
