import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useApp } from './app_context';

/** What another app sent, if that is why this screen was opened. */
export default function useArrival() {
    const { inbox } = useApp();
    const id = useRoute().params?.arrivalId;
    return useState(() => inbox.store.getState().waiting.find((one) => one.id === id))[0];
}
