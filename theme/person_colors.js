/** Grounds for a person's initial in `onFill`, in either theme. */
module.exports = [
    '#B23A48',
    '#A8510A',
    '#6B6A12',
    '#2E7D32',
    '#00776B',
    '#3F51B5',
    '#7B3FB0',
    '#AD2A78',
];
