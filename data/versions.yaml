# Written by `npm run data:build`. Never edit or revert it.
timetable: 000002-8d627d2a
rules: 000002-d15087e0
