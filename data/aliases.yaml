# Other names that riders type, by the ids in stations.yaml and places.yaml.
stations: {}
places: {}
