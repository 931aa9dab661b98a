/** Hermes has no Web Crypto. The system's generator fills an array of any length. */
import { getRandomValues } from 'expo-crypto';

globalThis.crypto ??= {};
globalThis.crypto.getRandomValues = getRandomValues;
