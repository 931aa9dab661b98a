import ErrorText from '../display/error_text';

/** Why cards in a text cannot be imported, each reason once. */
export default function CardErrors({ errors }) {
    const reasons = new Map(errors.map((error) => [`${error.code} ${error.person}`, error]));
    return [...reasons].map(([reason, error]) => <ErrorText inList key={reason} error={error} />);
}
