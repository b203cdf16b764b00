import { useStore } from 'zustand';
import { openChallenge } from '../../services/recaptcha';

export const useChallenge = () => useStore(openChallenge);
