# Written by `npm run data:build`. Never edit or revert it.
timetable: 000007-d7c62da0
rules: 000010-8a1e1634
