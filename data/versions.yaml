# Written by `npm run data:build`. Never edit or revert it.
timetable: 000001-03847c47
rules: 000001-556cd8d7
