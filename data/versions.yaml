# Written by `npm run data:build`. Never edit or revert it.
timetable: 000004-52531102
rules: 000005-356b68a8
