import { View } from 'react-native';
import { useStore } from 'zustand';
import { visibleName } from '../../services/names.js';
import Button from '../controls/button';
import Icon from '../display/icon';
import Label, { Hint } from '../display/label';
import NameAndMore from '../display/name_and_more';
import { useApp, useWords } from '../hooks/app_context';

const EXCERPT_LENGTH = 200;

function Named({ arrival: { items, text } }) {
    if (!items) {
        return (
            <Label kind="strong" numberOfLines={2}>
                {visibleName(text.slice(0, EXCERPT_LENGTH))}
            </Label>
        );
    }
    return <NameAndMore kind="strong" name={items[0].name} more={items.length - 1} />;
}

/** Names each arrival of `type`, 'encrypt' or 'text', that joins the work on screen only if asked to. */
export default function ArrivalOffer({ type }) {
    const { inbox, intake } = useApp();
    const { t } = useWords();
    const waiting = useStore(inbox.store, (state) => state.waiting);

    return waiting
        .filter((arrival) => arrival.type === type && intake.canOpen(arrival))
        .map((arrival) => (
            <View
                key={arrival.id}
                testID="arrival-offer"
                className="flex-row items-center gap-3 rounded-xl border border-quietLine bg-quiet py-2 pl-3 pr-1"
            >
                <Icon name="tray-full" tone="accent" />
                <View className="min-w-0 flex-1">
                    <Named arrival={arrival} />
                    <Hint>{t('arrival.notIncluded')}</Hint>
                </View>
                <View className="max-w-[40%]">
                    <Button
                        kind="link"
                        label={t('arrival.add')}
                        onPress={() => intake.accept(arrival.id)}
                    />
                </View>
            </View>
        ));
}
