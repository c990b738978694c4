# Written by `npm run data:build`. Never edit or revert it.
timetable: 000005-04bf34d2
rules: 000006-34fec84d
