"""Registers the hub's C++ component with the ESPHome components that it drives."""

import esphome.codegen as cg
from esphome.components import esp32_ble, remote_base, remote_transmitter
import esphome.config_validation as cv
from esphome.const import CONF_ID
from esphome.types import ConfigType

DEPENDENCIES = ["improv_ble", "mqtt", "remote_receiver", "remote_transmitter"]
AUTO_LOAD = ["json", "sha256"]

Hub = cg.esphome_ns.namespace("hearthbeam").class_("Hub", cg.Component)

CONFIG_SCHEMA = (
    cv.Schema(
        {
            cv.GenerateID(): cv.declare_id(Hub),
            cv.GenerateID(esp32_ble.CONF_BLE_ID): cv.use_id(esp32_ble.ESP32BLE),
            cv.GenerateID(remote_base.CONF_TRANSMITTER_ID): cv.use_id(
                remote_transmitter.RemoteTransmitterComponent
            ),
        }
    )
    .extend(remote_base.REMOTE_LISTENER_SCHEMA)
    .extend(cv.COMPONENT_SCHEMA)
)


async def to_code(config: ConfigType) -> None:
    transmitter = await cg.get_variable(config[remote_base.CONF_TRANSMITTER_ID])
    hub = cg.new_Pvariable(config[CONF_ID], transmitter)
    await cg.register_component(hub, config)
    await remote_base.register_listener(hub, config)

    ble = await cg.get_variable(config[esp32_ble.CONF_BLE_ID])
    esp32_ble.register_gap_event_handler(ble, hub)
    esp32_ble.register_gatts_event_handler(ble, hub)
