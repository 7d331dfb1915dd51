import { File } from 'expo-file-system';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Recognizer } from '@/services/importing/recognizer';
import ReaderPage, { type PageJob } from './ReaderPage';
import type { RecognizerParts } from './recognizerParts';

/** Android: Hermes runs no WebAssembly, so an unseen web view reads each page. */
export function useRecognizer(): RecognizerParts {
  const [job, setJob] = useState<PageJob & { photoUri: string }>();
  const recognizer: Recognizer = {
    readText: (photoUri, { signal, onProgress }) =>
      new Promise<string>((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('Cancelled')));
        setJob({
          photoUri,
          loadPhoto: async () => `data:image/jpeg;base64,${await new File(photoUri).base64()}`,
          onProgress: async (share) => onProgress(share),
          onRead: async (text) => resolve(text),
          onFailed: async (cause) => reject(new Error(cause)),
        });
      }).finally(() => setJob(undefined)),
  };
  const host = job && (
    <View aria-hidden style={styles.unseen}>
      <ReaderPage key={job.photoUri} {...job} />
    </View>
  );
  return { recognizer, host };
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
