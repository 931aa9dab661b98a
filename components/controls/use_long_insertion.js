/** A phone tells of a paste only once it is in the field. There, `maxLength` bounds the work. */
export default function useLongInsertion() {
    return undefined;
}
