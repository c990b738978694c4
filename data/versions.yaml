# Written by `npm run data:build`. Never edit or revert it.
timetable: 000003-e870d464
rules: 000003-e6dd21e8
