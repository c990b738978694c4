# Written by `npm run data:build`. Never edit or revert it.
timetable: 000006-2ef546c5
rules: 000008-95cd48c2
