# Written by `npm run data:build`. Never edit or revert it.
timetable: 000006-2ef546c5
rules: 000009-e1f5f8ad
