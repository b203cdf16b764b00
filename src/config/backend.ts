import { Platform } from 'react-native';
import project from './project.json';

interface Emulators {
  host: string;
  ports: { auth: number; firestore: number; functions: number };
}

// Bundlers drop the `__DEV__` branches, so a release holds nothing of the demo.

export const emulators: Emulators | null = __DEV__
  ? {
      host: Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1',
      ports: process.env.EMULATOR_PORTS
        ? JSON.parse(process.env.EMULATOR_PORTS)
        : { auth: 9099, firestore: 8080, functions: 5001 },
    }
  : null;

export const firebaseOptions = __DEV__
  ? { ...project.firebase, projectId: 'demo-telecom', apiKey: 'demo' }
  : project.firebase;
